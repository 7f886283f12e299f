import { useState } from 'react';
import { IconButton } from '../../ui/button';
import { Board, Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Label, Text } from '../../ui/text';
import { PlacePicker } from './place-picker';
import { usePlacesQuery } from './route-queries';
import { useSearchDraft } from './search-draft';

const FIELDS = [
  { name: 'origin', label: 'From', prompt: 'Where do you start?' },
  { name: 'destination', label: 'To', prompt: 'Where are you going?' },
] as const;

/** The origin and destination of the search draft, each with its picker. */
export function JourneyFields() {
  const draft = useSearchDraft();
  const [editedField, setEditedField] = useState<(typeof FIELDS)[number] | null>(null);
  // Loaded before a picker opens.
  usePlacesQuery();

  return (
    <>
      <Board>
        <Row gap={4} style={{ paddingRight: 4 }}>
          <Column fill gap={0}>
            {FIELDS.map((field) => {
              const address = draft[field.name]?.address;
              return (
                <ListRow
                  key={field.name}
                  aria-label={`${field.label}: ${address ?? field.prompt}`}
                  onPress={() => setEditedField(field)}
                >
                  <Column fill gap={0}>
                    <Label>{field.label}</Label>
                    <Text variant="strong" tone={address ? 'text' : 'accent'}>
                      {address ?? field.prompt}
                    </Text>
                  </Column>
                </ListRow>
              );
            })}
          </Column>
          <IconButton
            icon="swap"
            label="Swap origin and destination"
            onPress={() =>
              useSearchDraft.setState({ origin: draft.destination, destination: draft.origin })
            }
          />
        </Row>
      </Board>
      {editedField && (
        <PlacePicker
          title={editedField.prompt}
          onClose={() => setEditedField(null)}
          onPick={(place) => {
            useSearchDraft.setState({ [editedField.name]: place });
            setEditedField(null);
          }}
        />
      )}
    </>
  );
}
