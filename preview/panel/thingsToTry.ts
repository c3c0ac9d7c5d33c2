interface Tour {
  /** The label that Next label begins with. */
  firstLabel?: string;
  steps: string[];
}

/** By the user's id. Text between asterisks names a control. */
export const THINGS_TO_TRY: Record<string, Tour> = {
  courier: {
    firstLabel: 'RB100000001ME',
    steps: [
      'Tap *Start shift*, then *Scan*. Press *Next label* under Camera, and deliver that parcel.',
      'Choose *No signal* and deliver another. Bring the signal back, and see it arrive.',
      'Mark a stop *Failed*. Hold up the *Doorstep* for its photo.',
      'As the office, *Change amount* of a parcel. The route says what changed.',
      'Submit the *Settlement*, and *Confirm* it as the office.',
    ],
  },
  route: {
    firstLabel: 'RB100000101ME',
    steps: [
      'Tap *Start shift*: 64 parcels come in driving order.',
      'Open Hercegovačka 20, and deliver its three parcels at once.',
      'Save an outcome, and tap *Undo* within 8 seconds.',
      'Search by a name, a street or the end of a phone number.',
    ],
  },
  operator: {
    firstLabel: 'RB100000041ME',
    steps: [
      'Open *Intake control* and PG-1001. Press *Next label* under Camera for each parcel. *Close batch* receives them all.',
      'Open *Receive*, and go on with *Next label* until a code is unknown.',
      'Tap *Create* on that row and take the photo. The form fills from the label, and *Save* receives the parcel.',
      'As the office, *Assign* a received parcel to a courier, or open a *New batch*.',
    ],
  },
  courier2: {
    firstLabel: 'RB100000021ME',
    steps: [
      'Tap *Start shift*. As the office, *Reassign* a parcel to Drugi Kurir, and see it join the route.',
      'Choose *No signal* and deliver a parcel. *Reassign* it to someone else and bring the signal back: its cash stays counted.',
    ],
  },
  operator2: {
    firstLabel: 'RB100000047ME',
    steps: [
      'Choose *No signal*, and count batch NK-1002 with *Next label*.',
      'Close the batch, bring the signal back, and see it arrive.',
    ],
  },
  other: {
    firstLabel: 'RB100000001ME',
    steps: ["Start the shift and *Scan* the *Next label*: another company's parcel is not found."],
  },
  'other-operator': {
    firstLabel: 'RB100000041ME',
    steps: ["*Receive* the *Next label*: another company's parcel is unknown here."],
  },
};
