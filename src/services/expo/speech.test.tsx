import { getAvailableVoicesAsync, speak, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import { buildVoice } from '../../../test/fakes/speech';
import { speech } from './speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));

const UTTERANCE = { text: 'Obrigado', voice: buildVoice('pt-BR', { id: 'pt-br-x-afs-local' }), rate: 1 };

it('names the voice as the platform requires', async () => {
  jest.mocked(speak).mockImplementation((_text, options) => options?.onDone?.());

  await speech.speakUtterance(UTTERANCE);

  const { language, voice } = jest.mocked(speak).mock.lastCall![1]!;
  const expected =
    Platform.OS === 'ios' ? { language: 'pt-BR' } : { language: 'pt', voice: 'pt-br-x-afs-local' };
  expect({ language, voice }).toEqual(expected);
});

it('resolves when the utterance is stopped', async () => {
  jest.mocked(speak).mockImplementation((_text, options) => options?.onStopped?.());

  await expect(speech.speakUtterance(UTTERANCE)).resolves.toBeUndefined();
});

it('marks the voices that need a connection', async () => {
  const voices = ['ja-jp-x-jab-local', 'ja-jp-x-jab-network'].map((identifier) => ({ identifier }) as Voice);
  jest.mocked(getAvailableVoicesAsync).mockResolvedValue(voices);

  expect(await speech.listVoices()).toMatchObject([{ requiresNetwork: false }, { requiresNetwork: true }]);
});
