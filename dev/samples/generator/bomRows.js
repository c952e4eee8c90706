const PERCENT_WITH_REPORT = 26;
const SETTINGS = ['morning meeting', 'center time', 'small-group work', 'free choice'];

const AS_STRENGTH = {
  Attention: 'stayed with a chosen task while others moved around the room',
  Memory: 'recalled the steps of the routine without a reminder',
  'Self-control': 'waited for a turn and stopped at the first signal',
  Language: 'explained a plan to a classmate in full sentences',
  Motor: 'handled scissors and small pieces with ease',
  'Early math': 'counted and compared materials without being asked',
};

const AS_NEED = {
  Attention: 'Focus drifted when the room got louder, and a seat near the teacher helped.',
  Memory: 'Longer directions were lost partway through, and a picture cue helped.',
  'Self-control': 'Changes of activity were harder, and went better after a warning.',
  Language: 'Answers were mostly single words, and grew longer when a choice was offered.',
  Motor: 'Pencil work was tiring, and went better with a thicker grip.',
  'Early math': 'Counting lost its place in larger sets, and touching each object helped.',
};

function bomRow(child, { period, date, skills }, random) {
  const ranked = Object.keys(skills).sort((a, b) => skills[a] - skills[b]);
  const [givenName] = child.name.split(' ');
  const strength = `During ${random.pick(SETTINGS)}, ${givenName} ${AS_STRENGTH[ranked.at(-1)]}.`;
  return {
    student_id: child.id,
    date,
    title: `${period} BOM report`,
    summary: `${strength} ${AS_NEED[ranked[0]]}`,
    'value: Minutes observed': 20,
    'value: Minutes on task': Math.round(skills.Attention / 5),
    'value: Steps followed in a row': 1 + Math.floor(skills.Memory / 35),
    'value: Adult prompts': Math.round((100 - skills['Self-control']) / 14),
  };
}

/** A report for about a quarter of the children, in keeping with their latest validated result. */
export const bomRows = (children, random) =>
  children.flatMap((child) => {
    const latest = child.results.findLast((result) => result.validation === 'validated');
    return latest && random.percentChance(PERCENT_WITH_REPORT) ? bomRow(child, latest, random) : [];
  });
