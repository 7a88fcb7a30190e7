import type { Authenticator } from '@/services/lock/authenticator';
import { deviceState } from './deviceState';
import { createStandInState } from './standInState';

type Prompt = { message: string; respond: (isRecognized: boolean) => void };

export const promptState = createStandInState<{ prompt: Prompt | null }>({ prompt: null });

export const authenticator: Authenticator = {
  isAvailable: async () => deviceState.get().hasPasscode,
  authenticate: (message) =>
    new Promise((resolve) => {
      function respond(isRecognized: boolean) {
        promptState.update({ prompt: null });
        resolve(isRecognized);
      }
      promptState.update({ prompt: { message, respond } });
    }),
};
