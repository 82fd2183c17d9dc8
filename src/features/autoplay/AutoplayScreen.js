import {useState} from 'react';
import LockedScreen from '../../components/LockedScreen';
import MessageScreen from '../../components/MessageScreen';
import ScreenHeader from '../../components/ScreenHeader';
import {getItemSetName} from '../../domain/itemSets';
import {useAccessibleItems} from '../../hooks/useAccess';
import {useItemSet} from '../../hooks/useItemSet';
import {useItemPrefetch} from '../../hooks/useMedia';
import AutoplayPlayer from './AutoplayPlayer';

const AutoplayScreen = ({route}) => {
  const items = useAccessibleItems(useItemSet(route.params.categoryId));
  const [index, setIndex] = useState(0);
  useItemPrefetch(items);

  if (items.length === 0) {
    return <LockedScreen />;
  }

  if (index >= items.length) {
    return (
      <MessageScreen
        header={
          <ScreenHeader
            isModal
            title={getItemSetName(route.params.categoryId)}
          />
        }
        illustration="headphones"
        tint="blueTint"
        title="That’s all of them"
        message="Every time you say them aloud, they come a little easier."
        action={{label: 'Listen again', onPress: () => setIndex(0)}}
      />
    );
  }

  return (
    <AutoplayPlayer items={items} index={index} onIndexChange={setIndex} />
  );
};

export default AutoplayScreen;
