export const ROAD_FILE = JSON.stringify({
  features: [
    {
      properties: { name: 'Rue Émard' },
      geometry: {
        type: 'LineString',
        coordinates: [
          [-75.75, 45.500572],
          [-75.72, 45.500572],
        ],
      },
    },
  ],
});
