import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { recoverBirdFormDraft } from '../../services/birdPhoto';
import { showErrorToast } from '../../utils/toast';

/** Reopens the Bird Form at launch when a photo pick interrupted it. */
export function BirdDraftHost() {
  const context = useAppContext();
  const navigation = useNavigation();
  useEffect(() => {
    recoverBirdFormDraft(context).then(
      (formDraft) => formDraft && navigation.navigate('BirdForm', formDraft),
      showErrorToast,
    );
  }, [context, navigation]);
  return null;
}
