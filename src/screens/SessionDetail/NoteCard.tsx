import { useTranslation } from 'react-i18next';
import { TouchableCard } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { FlexColumn, Row } from '../../components/common/layout';
import { Text } from '../../components/common/Text';
import { joinDetails } from '../../i18n/sessionText';

export function NoteCard({ note, onEdit }: { note: string; onEdit(): void }) {
  const { t } = useTranslation();
  const hasNote = note !== '';
  return (
    <TouchableCard
      aria-label={joinDetails(t(hasNote ? 'editor.note.action' : 'editor.addNote'), note)}
      onPress={onEdit}
    >
      <Row $gap={10}>
        <Icon name="note-sticky" color="accent" />
        <FlexColumn>
          <Text variant="label">{t(hasNote ? 'editor.note.title' : 'editor.addNote')}</Text>
        </FlexColumn>
        <Icon name={hasNote ? 'pen' : 'plus'} color="mutedText" size={12} />
      </Row>
      {hasNote && <Text color="mutedText">{note}</Text>}
    </TouchableCard>
  );
}
