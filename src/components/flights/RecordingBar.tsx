import type { RootStackParamList } from '../../navigation/routes';

export function RecordingBar(_props: { routeName: keyof RootStackParamList }) {
  return null;
}
