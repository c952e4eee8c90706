import { AMBER_FROM, BAND_LABELS, BANDS, GREEN_FROM, showScore } from '@transom/domain/figures';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import { capitalized } from '@/utils/words';
import { Card } from '../Card';
import { Meter } from '../charts/Meter';
import { ScoreBars } from '../charts/ScoreBars';
import { Line, Stack } from '../Flow';
import { ChildrenSheet } from '../sheets/ChildrenSheet';
import { Headcount } from '../Tag';
import { Text } from '../Text';
import { asBar, describeMeasure, measureRows } from './measures';

const BAND_WORDS = {
  red: BAND_LABELS.red,
  amber: `at ${AMBER_FROM}–${GREEN_FROM - 1}`,
  green: `at ${GREEN_FROM}+`,
};

function EfDomain({ profile, domain, open }) {
  const everyone = measureRows(profile, domain);
  const bands = BANDS.map((tone) => ({
    tone,
    label: capitalized(BAND_LABELS[tone]),
    rows: everyone.filter((row) => row.tone === tone),
  }));
  return (
    <Stack gap="xs" role="group" aria-label={domain.name}>
      <Line>
        <Text fills>{domain.name}</Text>
        <Text kind="small">mean</Text>
        <Text kind="strong">{showScore(domain.value)}</Text>
      </Line>
      <Meter
        total={everyone.length}
        parts={bands.map(({ tone, rows }) => ({ tone, value: rows.length }))}
      />
      <Line wraps style={styles.bands}>
        {bands.map(({ tone, label, rows }) => (
          <Headcount
            key={tone}
            tone={tone}
            count={rows.length}
            words={BAND_WORDS[tone]}
            onPress={() => open(<ChildrenSheet title={domain.name} subtitle={label} rows={rows} />)}
          />
        ))}
      </Line>
    </Stack>
  );
}

export function EfCard({ profile }) {
  const [sheet, open] = useSheet();
  return (
    <Card title="Executive function" aside={profile.compared.to?.name}>
      {profile.ef.map((domain) => (
        <EfDomain key={domain.name} profile={profile} domain={domain} open={open} />
      ))}
      {profile.ef.length === 0 && <Text kind="quiet">No EF scores yet.</Text>}
      {profile.ef.length > 0 && (
        <Text kind="small">
          Each bar divides the room’s children by their score. Tap a count for the names.
        </Text>
      )}
      {sheet}
    </Card>
  );
}

export function AreasCard({ profile }) {
  const [sheet, open] = useSheet();
  function openArea(name) {
    const area = profile.areas.find((one) => one.name === name);
    open(
      <ChildrenSheet
        title={name}
        subtitle={describeMeasure(profile, area)}
        rows={measureRows(profile, area)}
      />,
    );
  }
  return (
    <Card title="Intelligence areas" aside={profile.compared.to?.name}>
      {profile.areas.length ? (
        <ScoreBars bars={profile.areas.map(asBar)} onPress={openArea} />
      ) : (
        <Text kind="quiet">No intelligence-area scores yet.</Text>
      )}
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  bands: { rowGap: 0, columnGap: space.xs, marginTop: -space.xs, marginBottom: -space.sm },
});
