import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import documents from './documents.json';

const DocumentScreen = ({route}) => {
  const {title, sections} = documents[route.params.documentId];

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        {sections.map(({heading, text}) => (
          <Card key={heading}>
            <AppText role="heading" variant="bodyBold">
              {heading}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
};

export default DocumentScreen;
