export function getDefaultApiUrl(): string {
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error("Build the phone app with EXPO_PUBLIC_API_URL set to the server's address.");
  return apiUrl;
}

/** An installed app needs no set-up to start offline. */
export function prepareHost(): void {}
