export const NOTICE_MESSAGES = {
  fr: {
    title: 'Avis de correction',
    recipient: 'Destinataire',
    unnamedOwner: 'Propriétaire',
    building: 'Bâtiment visé',
    introduction:
      'Lors de l’inspection de votre bâtiment, nous avons constaté les anomalies suivantes. Veuillez corriger chacune d’elles au plus tard à la date indiquée.',
    columns: ['No', 'Anomalie', 'Référence', 'Constatée le', 'À corriger d’ici le'],
    generalDeficiency: 'Anomalie générale',
    closing:
      'Une réinspection aura lieu après l’échéance. Pour toute question, ou si les corrections sont terminées plus tôt, veuillez communiquer avec nous.',
    receipt: 'Reçu par (nom, signature et date)',
  },
  en: {
    title: 'Correction notice',
    recipient: 'To',
    unnamedOwner: 'Owner',
    building: 'Building',
    introduction:
      'During the inspection of your building, we found the following deficiencies. Please correct each of them by the date shown.',
    columns: ['No.', 'Deficiency', 'Reference', 'Found on', 'Correct by'],
    generalDeficiency: 'General deficiency',
    closing:
      'A re-inspection will follow the deadline. Please contact us if you have a question, or if the corrections are completed earlier.',
    receipt: 'Received by (name, signature and date)',
  },
};
