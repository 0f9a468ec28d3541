import type { labels as french } from '../fr/labels';

export const labels: typeof french = {
  title: 'Labels',
  print: 'Print labels',
  printOne: 'Print label',
  sheet: {
    subjects: { asset: 'Vehicles and equipment', ppe: 'PPE' },
    singleLabel: 'A single label',
    format: 'Sheets of 14 labels, 4 × 1⅓\u00a0in',
    formatHint: 'Such as Avery 5162. Print at 100%, without fitting to the page.',
    firstLabel: 'First unused label on the sheet',
    create: 'Create PDF',
    fileName: 'labels.pdf',
  },
  scan: {
    title: 'Scan a code',
    code: 'Code or serial number',
    starting: 'Starting the camera…',
    cameraHint: 'Aim at the label or the manufacturer’s barcode.',
    turnTorchOn: 'Turn the light on',
    turnTorchOff: 'Turn the light off',
    keyboardTitle: 'Open a record by its code',
    keyboardHint: 'Use a USB or Bluetooth barcode scanner, or type the serial number.',
    deniedTitle: 'Camera access denied',
    deniedMessage: 'Allow it in the settings, or type the serial number.',
    openSettings: 'Open settings',
    unavailable: 'The camera is not available. Type the serial number.',
    noMatch: 'No record for “{{code}}”',
    noMatchHint: 'Check that this serial number is entered on the record.',
    severalMatches: 'Several records have this number',
  },
  errors: {
    no_labels: 'There is nothing to label in this selection',
    too_many_labels: 'A PDF holds at most {{maximum}} labels. Choose a station',
  },
};
