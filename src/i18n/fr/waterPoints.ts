export const waterPoints = {
  title: 'Point d’eau',
  add: 'Ajouter un point d’eau',
  addFirst: 'Ajouter un premier point d’eau',
  added: 'Point d’eau ajouté',
  edit: 'Modifier le point d’eau',
  searchPlaceholder: 'Numéro ou adresse',
  showList: 'Afficher la liste',
  showMap: 'Afficher la carte',
  empty: {
    all: {
      title: 'Aucun point d’eau',
      message:
        'Les bornes, étangs et réservoirs s’affichent sur une carte qui fonctionne sans réseau.',
    },
    due: {
      title: 'Rien à inspecter',
      message: 'Un point d’eau s’affiche ici 14 jours avant son inspection ou son essai de débit.',
    },
    unusable: {
      title: 'Tout est utilisable',
      message: 'Aucun point d’eau n’est restreint ni hors service.',
    },
  },
  capacity: 'Capacité',
  unknown: 'Inconnu',
  unknownFlow: 'Débit inconnu',
  flowClass: 'Classe {{flowClass}}',
  intervalHint: 'Par défaut : 3 pour une borne sèche, sinon 12. À confirmer selon vos procédures.',
  returnToService: 'Remettre en service',
  returnedToService: 'Point d’eau remis en service',
  returnConsequence:
    'Vous confirmez que ce point d’eau est de nouveau utilisable sans restriction.',
  failureDisables: 'Le point d’eau sera hors service et les officiers seront avisés.',
  failureRestricts: 'Le point d’eau sera à usage restreint et les officiers seront avisés.',
  views: {
    all: 'Tous',
    due: 'À inspecter',
    unusable: 'Non utilisables',
  },
  kinds: {
    dry_hydrant: 'Borne sèche',
    hydrant: 'Borne d’incendie',
    pond: 'Étang',
    tank: 'Réservoir',
  },
  statuses: {
    usable: 'Utilisable',
    restricted: 'Restreint',
    out_of_service: 'Hors service',
  },
  fields: {
    kind: 'Type',
    number: 'Numéro ou nom',
    status: 'État',
    address: 'Adresse ou repère',
    accessNotes: 'Notes d’accès',
    flow: 'Débit',
    flowInput: 'Débit en L/min',
    flowHint: 'Laissez vide s’il est inconnu. Le dernier essai de débit l’emporte.',
    measuredFlow: 'Débit mesuré en L/min',
    volume: 'Volume',
    volumeInput: 'Volume en litres',
    failureStatus: 'Nouvel état',
  },
  flowTests: {
    title: 'Essais de débit',
    add: 'Ajouter un essai',
    date: 'Date de l’essai',
    due: 'Essai dû',
    next: 'Prochain essai',
    emptyTitle: 'Aucun essai',
    emptyMessage: 'Un essai fixe le débit et la classe.',
    dateInFuture: 'La date de l’essai ne peut pas être dans le futur.',
    staticPressure: 'Pression statique en kPa',
    residualPressure: 'Pression résiduelle en kPa',
    staticValue: 'Statique {{value}}\u00a0kPa',
    residualValue: 'Résiduelle {{value}}\u00a0kPa',
    delete: 'Supprimer l’essai du {{date}}',
    deleteConsequence: 'Le débit et la classe seront ceux du plus récent essai restant.',
  },
  map: {
    title: 'Carte',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    recenter: 'Recentrer',
    legend: 'Légende et sources',
    cluster: 'Groupe de {{count}} points d’eau',
    clusterLegend: 'Groupe, selon l’état',
    credits:
      'Vue d’ensemble : Natural Earth (domaine public) et GeoNames (geonames.org, CC BY 4.0). Rues : fichier fourni par votre service.',
  },
  streetMap: {
    title: 'Carte des rues',
    downloadLabel: 'Carte des rues',
    import: 'Importer un fichier de rues',
    replace: 'Remplacer le fichier de rues',
    delete: 'Supprimer le fichier de rues',
    deleteConsequence:
      'Les rues disparaîtront de la carte sur tous les appareils. Les points d’eau restent.',
    emptyTitle: 'Aucun fichier de rues',
    emptyMessage:
      'Importez le réseau routier de votre territoire pour voir les rues et leurs noms, même hors ligne.',
    segmentCount_one: '{{count}} tronçon',
    segmentCount_other: '{{count, number}} tronçons',
    nameCount_one: '{{count}} nom de rue',
    nameCount_other: '{{count, number}} noms de rue',
    noNames:
      'Aucun nom de rue trouvé. Placez les noms dans une propriété «\u00a0nom\u00a0», puis importez de nouveau.',
    formatTitle: 'Format',
    format:
      'GeoJSON de 30 Mo au plus, en longitude et latitude (WGS 84), avec le nom de chaque rue dans la propriété «\u00a0nom\u00a0».',
    sourceTitle: 'Où le trouver',
    source:
      'Auprès du service de géomatique de votre municipalité ou de votre MRC, ou dans ses données ouvertes.',
  },
  errors: {
    road_file_empty: 'Ce fichier ne contient aucune ligne de rue',
    road_file_encoding:
      'Ce fichier n’est pas du GeoJSON en UTF-8. Exportez-le de nouveau dans ce format',
    road_file_geometry: 'L’élément {{featureNumber}} du fichier a des coordonnées illisibles',
    road_file_invalid: 'Ce fichier n’est pas un GeoJSON complet et valide',
    road_file_outside_canada: 'L’élément {{featureNumber}} du fichier est hors du Canada',
    road_file_projected:
      'Ce fichier est en coordonnées projetées. Exportez-le en WGS 84 (EPSG:4326)',
    road_file_swapped:
      'Ce fichier donne la latitude avant la longitude. Inversez-les à l’exportation',
  },
};
