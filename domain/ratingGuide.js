// Model-written. Ratings run 0 not in place, 1 beginning, 2 mostly in place, 3 fully in place.
export const RATING_GUIDE = {
  Time: {
    asks: 'Does the program get its planned time?',
    ratings: [
      'Program activities are missing from the schedule, or their time goes to other things.',
      'The activity starts late or is cut short, and children spend long stretches waiting.',
      'The activity gets most of its time, with a few minutes lost to transitions.',
      'The activity starts on time and runs to its end, and children hardly wait.',
    ],
  },
  Environment: {
    asks: 'Does the room help children know what to do?',
    ratings: [
      'There is no clear place for the activity and no picture cues for children to follow.',
      'Some areas and picture cues are set up, but children rely on adults to direct them.',
      'Areas are clear and cues are at eye level; children use them when reminded.',
      'Children move easily through the room and use its areas and cues on their own.',
    ],
  },
  Materials: {
    asks: 'Are materials ready and in children’s hands?',
    ratings: [
      'The materials the activity needs are missing or still packed away.',
      'Some materials are out, but there are too few or only the teacher handles them.',
      'Materials are ready and most children use them, with a pause to fetch or share.',
      'Every child has what they need, uses it for the task and knows where it goes.',
    ],
  },
  Instruction: {
    asks: 'Is it taught as planned, so every child can try?',
    ratings: [
      'The activity isn’t taught, or children begin without being shown what to do.',
      'Parts are taught, but key steps are skipped and children mostly watch.',
      'The teacher shows the steps and most children practice, all at the same level.',
      'The teacher shows the steps, checks every child and adjusts the challenge.',
    ],
  },
  Interactions: {
    asks: 'How do adults and children respond to each other?',
    ratings: [
      'Adult talk is nearly all orders or corrections, and children often go unanswered.',
      'There are warm moments, but exchanges are brief and reach only a few children.',
      'Adults respond warmly to most children and name what they do well.',
      'Warm back-and-forth talk fills the room, and children listen to and help each other.',
    ],
  },
};
