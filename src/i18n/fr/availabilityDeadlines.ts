export const availabilityDeadlines = {
  title: 'Demandes de disponibilités',
  detailTitle: 'Demande de disponibilités',
  manage: 'Gérer',
  add: 'Demander les disponibilités',
  submit: 'Aviser les membres',
  edit: 'Changer la date limite',
  dueDate: 'Date limite',
  dueDateHint: 'Sans réponse, un rappel part trois jours avant, puis le jour même.',
  due: 'Date limite\u00a0: {{date}}',
  overdue: 'Attendues depuis le {{date}}',
  emptyTitle: 'Aucune demande en cours',
  emptyMessage:
    'Fixez une période et une date limite. Les membres à temps partiel sont avisés, et vous voyez qui n’a pas répondu.',
  noMemberTitle: 'Aucun membre à temps partiel',
  noMemberMessage: 'Seuls les membres à temps partiel de la caserne ont à répondre.',
  received: 'Réponses reçues',
  progress: '{{answerCount}} sur {{memberCount}}',
  unansweredCount: '{{memberCount}} sans réponse',
  answers: { none: 'Sans réponse', entered: 'Saisies, non confirmées', confirmed: 'Confirmées' },
  textMember: 'Envoyer un texto à {{name}}',
  remind_one: 'Relancer {{count}} membre',
  remind_other: 'Relancer {{count}} membres',
  reminded: 'Le rappel du jour est envoyé',
  deleteTitle: 'Supprimer cette demande?',
  deleteMessage: 'Les rappels cessent. Les disponibilités déjà saisies sont conservées.',
  notice: {
    title: 'À remplir\u00a0: {{period}}',
    open: 'Remplir',
    confirm: 'J’ai terminé',
    confirmed: 'Vos disponibilités sont confirmées',
  },
  errors: {
    availability_deadline_overlap:
      'Une autre demande de cette caserne couvre déjà une de ces dates',
    invalid_availability_deadline:
      'La date limite doit tomber entre aujourd’hui et le premier jour de la période',
  },
};
