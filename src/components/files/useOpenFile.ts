import { useNavigation } from '@react-navigation/native';

import { useApp, useFormats } from '../../hooks/data/useApp';
import { useRunAction } from '../../hooks/data/useRunAction';

/** Shows the file picker, and then the preview of what was picked. */
export function useOpenFile(): () => void {
  const { files } = useApp();
  const { decimalMark } = useFormats();
  const navigation = useNavigation();
  const runAction = useRunAction();
  return () =>
    void runAction(
      files.openFile(decimalMark).then((isChosen) => isChosen && navigation.navigate('Import'))
    );
}
