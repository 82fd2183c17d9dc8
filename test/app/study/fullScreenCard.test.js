import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {getItem} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {
  expirePremium,
  getControl,
  launchApp,
  pressControls,
} from '../../appDriver';

const premiumItem = getItem('phrase_travel_01');

const openCard = async (item, {settings, ...options} = {}) => {
  const services = await launchApp({
    settings: {lastItemId: item.id, ...settings},
    ...options,
  });
  await pressControls(/^Continue/, 'Show full screen');
  return services;
};

describe('the full-screen card', () => {
  test('shows very large Devanagari', async () => {
    const item = getItem('phrase_daily_life_06');
    await openCard(item);

    const {style} = screen.getByText(item.hindi).props;
    expect(StyleSheet.flatten(style).fontSize).toBeGreaterThan(60);
  });

  test('shows and plays the form that Item Detail showed', async () => {
    const item = getItem('phrase_daily_life_11');
    const {audioKey, hindi} = item.femaleSpeakerVariant;
    const {player} = await openCard(item, {
      settings: {speakerGender: 'female'},
    });
    await pressControls('Play');

    expect(screen.getByText(hindi)).toBeOnTheScreen();
    expect(player.requests).toEqual([
      {source: getBundledSource(audioKey), rate: 1},
    ]);
  });

  test('keeps its text when the audio is unavailable offline', async () => {
    await openCard(premiumItem, {isPremium: true, isOnline: false});

    expect(screen.getByText(premiumItem.hindi)).toBeOnTheScreen();
    expect(getControl('Play')).toBeDisabled();
  });

  test('hides a premium item when premium lapses', async () => {
    const services = await openCard(premiumItem, {isPremium: true});
    await expirePremium(services);

    expect(screen.queryByText(premiumItem.hindi)).toBeNull();
  });
});
