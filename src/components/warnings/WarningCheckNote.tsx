import { observer } from 'mobx-react-lite';
import { Note } from '../Note';
import { useCheckProblem } from './useCheckProblem';

/** Says that warnings could not be checked; nothing otherwise. Once on each screen with badges. */
export const WarningCheckNote = observer(function WarningCheckNote() {
  const problem = useCheckProblem();
  return (
    problem && (
      <Note
        icon="help-circle-outline"
        tone="moderate"
        text={[problem.title, problem.detail].filter(Boolean).join('\n')}
      />
    )
  );
});
