import {useKeepAwake} from 'expo-keep-awake';
import {useEffect} from 'react';
import {getItem} from '../../../src/catalog';
import {launchApp, pressControls} from '../../appDriver';
import {createFavorites} from '../../fixtures/storedData';

jest.mock('expo-keep-awake');

let wakeLockCount = 0;

const useCountedWakeLock = () =>
  useEffect(() => {
    wakeLockCount += 1;
    return () => {
      wakeLockCount -= 1;
    };
  }, []);

useKeepAwake.mockImplementation(useCountedWakeLock);

describe('the wake lock', () => {
  test.each([
    ['the full-screen card', [/^Start here/, 'Show full screen']],
    ['hands-free listening', ['Greetings', 'Listen hands-free']],
  ])('is held only while %s is open', async (_, controlNames) => {
    await launchApp();
    await pressControls(...controlNames);
    expect(wakeLockCount).toBe(1);

    await pressControls('Close');
    expect(wakeLockCount).toBe(0);
  });

  test('is released when hands-free listening finishes', async () => {
    await launchApp({favorites: createFavorites([getItem('word_family_01')])});
    await pressControls('Favorites', 'Listen hands-free', 'Next');

    expect(wakeLockCount).toBe(0);
  });
});
