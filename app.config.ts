import type { ConfigContext } from 'expo/config';

/** Adds what depends on the deployment: passkeys belong to the API's domain. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // A free Apple account cannot sign a development build that has the entitlement, even empty.
  if (!apiUrl) return config;
  const associatedDomains = [`webcredentials:${new URL(apiUrl).hostname}`];
  return { ...config, ios: { ...config.ios, associatedDomains } };
}
