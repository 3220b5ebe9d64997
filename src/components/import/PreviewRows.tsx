import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { hasContent, type SheetRow } from '../../models/import/sheet';
import type { RowError } from '../../models/import/weightRow';
import { getResponseLabel } from '../../models/weightLog';
import type { AssignedRow } from '../../services/import/importWeights';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const PAGE_SIZE = 25;

/** Shows the first page of `items`, and a further page on each request. */
export function PagedList<Item>({
  items,
  renderItem,
}: {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}) {
  const { formatInteger } = useFormatter();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Card isList>
      {items.slice(0, shownCount).map((item, index) => (
        <View key={index} accessible style={styles.row}>
          {renderItem(item)}
        </View>
      ))}
      {shownCount < items.length && (
        <Button
          variant="text"
          label={`Show more (${formatInteger(items.length - shownCount)} left)`}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

export function WeightPreview({ bird, row }: AssignedRow) {
  const formatter = useFormatter();
  const { weightG, loggedAt, response, casting, mutes, note } = row;
  // The file's tenths are shown whatever the display setting, so that the user can compare.
  const hasGramTenths = formatter.weightUnit === 'g' && !Number.isInteger(weightG);
  const feedText = formatter.formatFeed(row);
  return (
    <>
      <View style={styles.titleLine}>
        <AppText variant="bodyStrong">
          {hasGramTenths ? `${formatter.formatDecimal(weightG, 1)} g` : formatter.formatWeight(weightG)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {formatter.formatDate(loggedAt)}
          {row.timePrecision !== 'day' && `, ${formatter.formatTime(loggedAt)}`}
        </AppText>
      </View>
      <AppText variant="detail" color="textSecondary" numberOfLines={2}>
        {joinDetails([
          bird.name,
          feedText && `Fed ${feedText}`,
          response && getResponseLabel(response),
          casting && `Casting: ${casting}`,
          mutes && `Mutes: ${mutes}`,
        ])}
      </AppText>
      {note !== null && (
        <AppText variant="detail" numberOfLines={2} style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
}

export function ErrorPreview({ lineNumber, message }: RowError) {
  return (
    <>
      <AppText variant="label" color="error">
        Line {lineNumber}
      </AppText>
      <AppText variant="detail">{message}</AppText>
    </>
  );
}

export function SkippedPreview({ lineNumber, cells }: SheetRow) {
  return (
    <>
      <AppText variant="label">Line {lineNumber}</AppText>
      <AppText variant="detail" color="textSecondary" numberOfLines={2}>
        {joinDetails(cells.filter(hasContent).map(String))}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  note: { fontStyle: 'italic' },
});
