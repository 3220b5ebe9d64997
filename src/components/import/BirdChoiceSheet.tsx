import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { SPECIES_SUGGESTIONS } from '../../data/species';
import { useAppContext } from '../../hooks/useAppContext';
import type { Bird } from '../../models/bird';
import { type BirdChoice, createBird, newBirdFormSchema } from '../../models/import/birdChoice';
import { joinDetails } from '../../utils/text';
import { BirdAvatar } from '../birds/BirdAvatar';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface BirdChoiceSheetProps {
  title: string;
  /** The name that a new bird starts with. */
  suggestedName: string;
  /** Stored birds, and the birds that this import will create. */
  birds: readonly Bird[];
  choice: BirdChoice | undefined;
  /** Set when `choice` is a bird that this import will create. */
  newBird: Bird | undefined;
  /** Opens on the form for a new bird, and not on the list. */
  startsWithForm: boolean;
  onChoose: (choice: BirdChoice) => void;
  onClose: () => void;
}

export function BirdChoiceSheet({
  title,
  suggestedName,
  birds,
  choice,
  newBird,
  startsWithForm,
  onChoose,
  onClose,
}: BirdChoiceSheetProps) {
  const { system } = useAppContext();
  const [isFormShown, setIsFormShown] = useState(startsWithForm);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newBirdFormSchema),
    defaultValues: { name: newBird?.name ?? suggestedName, species: newBird?.species ?? '' },
  });
  const submitBird = handleSubmit((profile) =>
    onChoose(createBird(newBird?.id ?? system.createId(), profile)),
  );
  const checkMark = <Icon name="check" size={22} color="accentText" />;

  if (isFormShown) {
    const footer = (
      <>
        <Button label={newBird ? 'Save bird' : 'Add bird'} onPress={submitBird} />
        <Button variant="text" label="Other choices" onPress={() => setIsFormShown(false)} />
      </>
    );
    return (
      <Sheet title="New bird" onClose={onClose} footer={footer}>
        <TextField control={control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
        <TextField
          control={control}
          name="species"
          label="Species"
          autoCapitalize="words"
          suggestions={SPECIES_SUGGESTIONS}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        <ListRow icon="plus" title="A new bird" onPress={() => setIsFormShown(true)} />
        {birds.map((bird) => (
          <ListRow
            key={bird.id}
            leading={<BirdAvatar photoUri={bird.photoUri} size={40} />}
            title={bird.name}
            subtitle={joinDetails([bird.species, bird.archivedAt !== null && 'Archived'])}
            trailing={choice !== 'skip' && choice?.id === bird.id && checkMark}
            onPress={() => onChoose(bird)}
          />
        ))}
        <ListRow
          icon="minus"
          title="Leave these rows out"
          trailing={choice === 'skip' && checkMark}
          onPress={() => onChoose('skip')}
        />
      </View>
    </Sheet>
  );
}
