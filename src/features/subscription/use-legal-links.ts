import { useServices } from '@/services/services';

export function useLegalLinks(): { openTerms(): void; openPrivacy(): void } {
  const { externalLinks, transport } = useServices();
  return {
    openTerms: () => void externalLinks.openPage(`${transport.baseUrl}/terms`),
    openPrivacy: () => void externalLinks.openPage(`${transport.baseUrl}/privacy`),
  };
}
