export const PROGRAM_MODELS = ['NM', 'RSG', 'Startup', 'ECSE'];
export const JOURNEY_STAGES = [1, 2, 3, 4, 5];

/** A bare number reads better as "Grade 1". */
export const gradeLabel = (grade) => (/^\d+$/.test(grade) ? `Grade ${grade}` : grade);
