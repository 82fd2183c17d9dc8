import {firstCategory} from '../catalog';
import {useOpenRoute} from './useAccess';

/** Returns the `{label, onPress}` that an empty state offers as a starting point. */
export const useFirstCategoryAction = () => {
  const openRoute = useOpenRoute();
  return {
    label: `Open ${firstCategory.name}`,
    onPress: () => openRoute('ItemList', {categoryId: firstCategory.id}),
  };
};
