export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must hold the server’s address when the app is bundled');
  return apiUrl.replace(/\/+$/, '');
}
