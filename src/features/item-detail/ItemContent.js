import MediaNotice from '../../components/MediaNotice';
import ScreenBody from '../../components/ScreenBody';
import ExampleCard from './ExampleCard';
import NoteCard from './NoteCard';
import PhraseCard from './PhraseCard';
import SpeakerGenderPrompt from './SpeakerGenderPrompt';
import WordCard from './WordCard';

const ItemContent = ({item, form, isFeminine, onSwitchForm}) => {
  const examples = item.examples ?? [];

  return (
    <ScreenBody>
      <MediaNotice
        audioKeys={[form, ...examples].map(({audioKey}) => audioKey)}
        imageKeys={item.imageKey ? [item.imageKey] : []}
      />
      {item.kind === 'word' ? (
        <WordCard word={item} />
      ) : (
        <PhraseCard
          phrase={item}
          form={form}
          isFeminine={isFeminine}
          onSwitchForm={onSwitchForm}
        />
      )}
      {item.femaleSpeakerVariant && <SpeakerGenderPrompt />}
      {item.note && <NoteCard note={item.note} />}
      {examples.map(example => (
        <ExampleCard key={example.id} example={example} />
      ))}
    </ScreenBody>
  );
};

export default ItemContent;
