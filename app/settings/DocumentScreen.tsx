import credits from '@/assets/legal/credits.json';
import privacy from '@/assets/legal/privacy.json';
import terms from '@/assets/legal/terms.json';
import { DocumentView } from '@/components/settings/DocumentView';
import type { ScreenProps } from '../navigation/routes';

const DOCUMENTS = { Credits: credits, Privacy: privacy, Terms: terms };

export function DocumentScreen({ route }: ScreenProps<keyof typeof DOCUMENTS>) {
  return <DocumentView document={DOCUMENTS[route.name]} />;
}
