import { hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import { ALLERGEN_LABELS } from '@chef-hire/core/diet/vocabulary';
import { useMe } from '@chef-hire/kit/data';
import { Badge, Card, Row, Text, TextField } from '@chef-hire/kit/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

const LABEL = 'Diet and allergies';

interface DietaryNoteCardProps {
  value: string;
  error: string | undefined;
  onChange: (note: string) => void;
}

/** The badges are the profile's allergies, which the chef gets whatever the note says. */
export function DietaryNoteCard({ value, error, onChange }: DietaryNoteCardProps): ReactNode {
  const me = useMe().data;
  if (!me) return null;
  const allergyLabels = [
    ...me.allergens.map((allergen) => ALLERGEN_LABELS[allergen]),
    me.allergies,
  ];

  return (
    <Card gap={8}>
      <Row wrap justify="space-between">
        <Text bold>{LABEL}</Text>
        <Row wrap gap={4}>
          {allergyLabels.filter(Boolean).map((label, index) => (
            <Badge key={index} tone="danger" icon={TriangleAlert} label={label} />
          ))}
        </Row>
      </Row>
      <TextField
        label={LABEL}
        isLabelHidden
        multiline
        placeholder="Anything the chef should know"
        hint={
          hasAllergies(me) ? 'The chef must confirm your allergies.' : 'This note goes to the chef.'
        }
        error={error}
        value={value}
        onChangeText={onChange}
      />
    </Card>
  );
}
