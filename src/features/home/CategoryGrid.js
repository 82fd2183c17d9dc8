import {useDeferredValue} from 'react';
import {getCategoriesOfKind} from '../../catalog';
import CardGrid from './CardGrid';
import CategoryCard from './CategoryCard';

// Fills the tallest phone. The other cards mount after the first paint.
const INITIAL_CARD_COUNT = 8;

const CategoryGrid = ({kind}) => {
  const categories = getCategoriesOfKind(kind);
  const cardCount = useDeferredValue(categories.length, INITIAL_CARD_COUNT);

  return (
    <CardGrid>
      {categories.slice(0, cardCount).map(category => (
        <CategoryCard key={category.id} category={category} />
      ))}
    </CardGrid>
  );
};

export default CategoryGrid;
