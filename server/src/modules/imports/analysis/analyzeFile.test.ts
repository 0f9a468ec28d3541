import { buffer } from 'node:stream/consumers';
import { ZipArchive } from 'archiver';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { getDistanceMetres } from '../../../geo/coordinates.ts';
import { analyzeFile } from './analyzeFile.ts';

const POINT = { number: 'Borne sèche Émard', lat: 45.500612, lng: -75.738712 };
const FRENCH_CSV = 'nom;lat;lng\r\nBorne sèche Émard;45,500612;-75,738712\r\n';
const KML = `<?xml version="1.0" encoding="ISO-8859-1"?><kml><Placemark><name>${POINT.number}</name>
  <Point><coordinates>-75.738712,45.500612,0</coordinates></Point></Placemark></kml>`;

async function analyzePoints(content, settings = {}) {
  const analysis = await analyzeFile({
    entityType: 'water_point',
    content: Buffer.from(content),
    settings,
    references: { today: '2027-01-09', language: 'fr', stations: [] },
    existingRecords: [],
  });
  return { ...analysis, points: analysis.newRecords.map(({ input }) => input) };
}

/** One valid point per cell, with that cell under `header`. */
function analyzeColumn(header, cells, answers = {}) {
  const lines = cells.map((cell, index) => `B-${index};45.5;-75.7;${cell}`);
  return analyzePoints([`nom;lat;lng;${header}`, ...lines].join('\n'), { answers });
}

function createArchive(name, content) {
  const archive = new ZipArchive().append(content, { name });
  archive.finalize();
  return buffer(archive);
}

function createGeoJson(geometry) {
  const feature = { type: 'Feature', properties: { name: POINT.number }, geometry };
  return JSON.stringify({ type: 'FeatureCollection', features: [feature] });
}

describe('file formats', () => {
  test.each([
    ['Windows-1252', Buffer.from(FRENCH_CSV, 'latin1')],
    ['UTF-8 with a byte order mark', `\uFEFF${FRENCH_CSV}`],
    ['UTF-16 with tabs', Buffer.from(`\uFEFF${FRENCH_CSV.replaceAll(';', '\t')}`, 'utf16le')],
    [
      'English headers and commas',
      'NAME,Latitude,Longitude\nBorne sèche Émard,45.500612,-75.738712',
    ],
    ['a title and empty rows', `Bornes, secteur nord, 2027\n\n${FRENCH_CSV};;\n\n`],
    ['GeoJSON', createGeoJson({ type: 'Point', coordinates: [POINT.lng, POINT.lat] })],
    ['GeoJSON with text coordinates', createGeoJson({ coordinates: ['-75.738712', '45.500612'] })],
    ['KML', Buffer.from(KML, 'latin1')],
  ])('%s gives the same point', async (_, content) => {
    expect((await analyzePoints(content)).points).toMatchObject([POINT]);
  });

  test('KMZ gives the same point', async () => {
    const content = await createArchive('doc.kml', Buffer.from(KML, 'latin1'));
    expect((await analyzePoints(content)).points).toMatchObject([POINT]);
  });

  test('Windows-1252 keeps œ and the typographic apostrophe', async () => {
    const content = Buffer.from('nom;lat;lng\nL\x92\x9cil;45.5;-75.7', 'latin1');
    expect((await analyzePoints(content)).points[0].number).toBe('L’œil');
  });

  test('a workbook is read from the sheet with known headers, with its typed cells', async () => {
    const date = { value: new Date('2026-03-04'), format: 'mm/dd/yyyy' };
    const content = await writeExcelFile([
      { sheet: 'Notes', data: [['Auteur'], ['Marc']] },
      {
        sheet: 'Bornes',
        data: [
          ['No', 'Lat', 'Lon', 'Inspection'],
          ['007', 45.5, -75.7, date],
        ],
      },
    ]).toBuffer();
    expect((await analyzePoints(content)).points).toMatchObject([
      { number: '007', lat: 45.5, lastInspection: '2026-03-04' },
    ]);
  });

  test('an address split over columns is joined', async () => {
    const header = 'NO_CIVIQUE;GENERIQUE;LIAISON;SPECIFIQUE;DIRECTION';
    const { points } = await analyzeColumn(header, ["12;Rue;de l';Église;Est"]);
    expect(points[0].address).toBe("12 Rue de l'Église Est");
  });

  test('a row with more cells than the header is rejected', async () => {
    const { errors } = await analyzePoints('nom,lat,lng\nB-1,45,5,-75,7');
    expect(errors).toMatchObject([{ row: 2, code: 'extra_cells' }]);
  });
});

describe('coordinates', () => {
  const DEGREES = { lat: 45.4934544, lng: -73.560172 };

  test.each([
    'POINT (-75.738712 45.500612)',
    '45.500612, -75.738712',
    '45,500612 -75,738712',
    '45°30′02.2″N 75°44′19.36″W',
  ])('%s is read from one cell', async cell => {
    const { points } = await analyzePoints(`nom;coordonnées\nB-1;${cell}`);
    expect(getDistanceMetres(points[0], POINT)).toBeLessThan(1);
  });

  test('MTM columns that name their zone land within one metre', async () => {
    const { points } = await analyzePoints('MTM8_X,MTM8_Y\n300097,5039283');
    expect(getDistanceMetres(points[0], DEGREES)).toBeLessThan(1);
  });

  test('projected columns without a zone raise a question', async () => {
    const { questions } = await analyzePoints('X,Y\n300097,5039283');
    expect(questions).toMatchObject([{ key: 'projection', answer: null }]);
  });

  test('the chosen UTM zone applies', async () => {
    const answers = { projection: 'utm-18' };
    const { points } = await analyzePoints('X;Y\n500 000;4 982 950,4', { answers });
    expect(getDistanceMetres(points[0], { lat: 45, lng: -75 })).toBeLessThan(1);
  });

  test('a polygon stands for its centre', async () => {
    const coordinates = [
      [
        [-76, 45],
        [-75, 45],
        [-75, 46],
        [-76, 45],
      ],
    ];
    const { points } = await analyzePoints(createGeoJson({ type: 'Polygon', coordinates }));
    expect(points).toMatchObject([{ lat: 45.5, lng: -75.5 }]);
  });

  test.each([
    ['-75.7;45.5', 'coordinates_swapped'],
    ['45.5;75.7', 'coordinates_unsigned'],
    ['48.8;2.3', 'coordinates_outside_canada'],
    ['45.5;', 'invalid_coordinates'],
    [';', 'required'],
  ])('%s is rejected as %s', async (cells, code) => {
    expect((await analyzePoints(`nom;lat;lng\nB-1;${cells}`)).errors).toMatchObject([{ code }]);
  });
});

describe('dates', () => {
  test.each([
    '2026-03-14',
    '2026/3/14 21:30',
    '2026-03-14T23:30:00-08:00',
    '20260314',
    '14/03/2026',
    '3/14/2026',
    'samedi 14 mars 2026',
    'March 14th, 2026',
    '14-Mar-26',
    '46095',
  ])('%s is March 14', async cell => {
    const { points } = await analyzeColumn('inspection', [cell]);
    expect(points[0].lastInspection).toBe('2026-03-14');
  });

  test('an ambiguous order raises a question that shows each reading', async () => {
    const { questions } = await analyzeColumn('inspection', ['03/04/2026']);
    expect(questions[0].options).toMatchObject([
      { value: 'dmy', description: '3 avril 2026' },
      { value: 'mdy', description: '4 mars 2026' },
    ]);
  });

  test('another date of the column establishes the order', async () => {
    const { points } = await analyzeColumn('inspection', ['03/04/2026', '25/04/2026']);
    expect(points[0].lastInspection).toBe('2026-04-03');
  });

  test('contradictory dates establish no order', async () => {
    const cells = ['03/04/2026', '25/04/2026', '04/25/2026'];
    expect((await analyzeColumn('inspection', cells)).questions).toHaveLength(1);
  });

  test.each([
    ['2026-02-30', 'invalid_date'],
    ['2026', 'invalid_date'],
    ['2027-01-10', 'date_in_future'],
  ])('%s is rejected as %s', async (cell, code) => {
    expect((await analyzeColumn('inspection', [cell])).errors).toMatchObject([{ code }]);
  });
});

describe('numbers', () => {
  test.each(['1 500,5', '1\u202f500,5', '1,500.5', '1.500,5'])('%s is 1500.5', async cell => {
    expect((await analyzeColumn('Débit (L/min)', [cell])).points[0].flowLpm).toBe(1500.5);
  });

  test('1,234 raises a question', async () => {
    const { questions } = await analyzeColumn('Débit (L/min)', ['1,234']);
    expect(questions).toMatchObject([{ key: 'decimalSeparator', example: '1,234' }]);
  });

  test.each(['Débit', 'Flow (gpm)'])(
    'the header %s raises a question on the unit',
    async header => {
      expect((await analyzeColumn(header, ['1000'])).questions).toMatchObject([
        { key: 'flowUnit' },
      ]);
    },
  );

  test("a cell may repeat its column's unit, but not name another", async () => {
    const { points } = await analyzeColumn('Volume (L)', ['45 000 L', '45 m3']);
    expect(points).toMatchObject([{ volumeLitres: 45_000 }]);
  });

  test('a flow is converted from the chosen unit', async () => {
    const { points } = await analyzeColumn('Débit', ['1000'], { flowUnit: 'imperial_gpm' });
    expect(points[0].flowLpm).toBe(4546);
  });
});

describe('refused files', () => {
  test.each([
    ['a header alone', 'nom;lat;lng\n', 'import_file_empty'],
    ['binary content', '\xd0\xcf\x11\0\0', 'import_file_unreadable'],
    ['truncated GeoJSON', '{"features": [', 'import_file_unreadable'],
    ['an unclosed quote', 'nom;lat;lng\n"B-1;45;-75\nB-2;45;-75', 'import_unbalanced_quote'],
    ['200,001 rows', `nom\n${'B\n'.repeat(200_001)}`, 'import_too_many_rows'],
    ['501 columns', `nom${';a'.repeat(500)}\nB`, 'import_too_many_columns'],
  ])('%s is refused', async (_, content, code) => {
    await expect(analyzePoints(content)).rejects.toMatchObject({ code });
  });

  test('an archive that inflates past 50 MB is refused', async () => {
    const content = await createArchive('xl/workbook.xml', Buffer.alloc(51 * 1024 * 1024));
    await expect(analyzePoints(content)).rejects.toThrow('exceeds 50 MB');
  });

  test('a workbook with too many rows is refused before it is parsed', async () => {
    const sheet = Buffer.from('<row><c><v>1</v></c></row>'.repeat(250_000));
    const content = await createArchive('xl/worksheets/sheet1.xml', sheet);
    await expect(analyzePoints(content)).rejects.toThrow('more than 200000 rows');
  });

  test('an archive that understates its size is refused', async () => {
    const content = await createArchive('doc.kml', Buffer.from(KML));
    const uncompressedSizeOffset = content.lastIndexOf('PK\x01\x02') + 24;
    content.writeUInt32LE(10, uncompressedSizeOffset);
    await expect(analyzePoints(content)).rejects.toMatchObject({ code: 'import_file_unreadable' });
  });
});
