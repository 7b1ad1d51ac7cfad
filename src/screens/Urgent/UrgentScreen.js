import { PhraseGrid } from '../../components/speaker/PhraseGrid';
import { URGENT_PHRASES } from '../../domain/phraseCatalog';

export function UrgentScreen() {
  return <PhraseGrid routeId="urgent" phrases={URGENT_PHRASES} />;
}
