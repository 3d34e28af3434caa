function buildTutorial(stepIndex) {
  return {
    settings: { tutorialDone: false },
    presses: Array(stepIndex).fill('tutorial.next'),
  };
}

export const SCENES = {
  'tutorial-1': buildTutorial(0),
  'tutorial-2': buildTutorial(1),
  'tutorial-3': buildTutorial(2),
  'tutorial-4': buildTutorial(3),
};
