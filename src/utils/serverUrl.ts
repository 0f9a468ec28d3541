/** The origin of an address as a person types or pastes it. HTTPS unless stated otherwise. */
export function parseServerUrl(text: string): string | undefined {
  const match = /^(https?:\/\/)?((?:[a-z0-9.-]+|\[[a-f0-9:]+\])(?::\d+)?)(?:\/\S*)?$/.exec(
    text.trim().toLowerCase(),
  );
  return match ? `${match[1] ?? 'https://'}${match[2]}` : undefined;
}
