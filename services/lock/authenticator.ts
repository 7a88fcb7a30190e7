export type Authenticator = {
  /** False if the device has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt: biometrics, falling back to the passcode. True on success. */
  authenticate(promptMessage: string): Promise<boolean>;
};
