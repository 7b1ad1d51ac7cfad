import { AnswerTiles } from '../../components/speaker/AnswerTiles';
import { useFrameLayout } from '../../hooks/useFrameLayout';

export function YesNoScreen() {
  const { content } = useFrameLayout();
  return <AnswerTiles {...content} />;
}
