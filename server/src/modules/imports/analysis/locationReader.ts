import { assertInCanada, type Coordinates } from '../../../geo/coordinates.ts';
import { CellError, toCellError } from '../cellError.ts';
import type { SourceRow } from '../readers/sheet.ts';
import type { Question } from '../schemas.ts';
import { isProjected, parseCoordinate, parsePoint, type Point } from '../values/points.ts';
import {
  findHeaderProjection,
  findProjection,
  PROJECTIONS,
  type Projection,
} from '../values/projections.ts';
import { isPlaceholder } from '../values/text.ts';
import { getCell, type MappedField } from './mapping.ts';
import { buildQuestion, type Reader, type ReaderContext } from './reader.ts';

type LocationFields = Record<'lat' | 'lng' | 'point', MappedField>;

function hasValue(field: MappedField, row: SourceRow): boolean {
  return !isPlaceholder(String(getCell(field, row)));
}

/** The single column prevails over the pair. Undefined when the row has no readable point. */
function findPoint({ lat, lng, point }: LocationFields, row: SourceRow): Point | undefined {
  if (hasValue(point, row)) return parsePoint(getCell(point, row));
  const x = parseCoordinate(getCell(lng, row));
  const y = parseCoordinate(getCell(lat, row));
  return x === undefined || y === undefined ? undefined : { x, y };
}

function resolveProjection(
  fields: LocationFields,
  context: ReaderContext,
): { projection?: Projection; questions: Question[] } {
  const mappedFields = Object.values(fields).filter(field => field.columnIndexes.length > 0);
  const column = mappedFields.map(({ columnName }) => columnName).join(', ');
  const headerProjection = findHeaderProjection(column);
  if (headerProjection) return { projection: headerProjection, questions: [] };

  const sample = context.rows
    .map(row => findPoint(fields, row))
    .find(point => point && isProjected(point));
  if (!sample) return { questions: [] };
  const options = PROJECTIONS.map(projection => {
    const { lat, lng } = projection.toCoordinates(sample);
    const description = `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
    return { value: projection.value, label: projection.label, description };
  });
  const example = `${sample.y}, ${sample.x}`;
  return {
    projection: findProjection(context.answers.projection),
    questions: [buildQuestion(context, { key: 'projection', column, example, options })],
  };
}

function toCoordinates(point: Point, projection: Projection | undefined): Coordinates {
  if (!isProjected(point)) return { lat: point.y, lng: point.x };
  if (!projection) throw new CellError('lat', 'answer_required');
  return projection.toCoordinates(point);
}

function readCoordinates(
  fields: LocationFields,
  row: SourceRow,
  projection: Projection | undefined,
): Coordinates | undefined {
  const point = findPoint(fields, row);
  if (point) {
    const coordinates = toCoordinates(point, projection);
    assertInCanada(coordinates);
    return coordinates;
  }
  const isEmpty = !Object.values(fields).some(field => hasValue(field, row));
  if (isEmpty && !fields.lat.isRequired) return undefined;
  const fieldKey = parseCoordinate(getCell(fields.lat, row)) === undefined ? 'lat' : 'lng';
  throw new CellError(fieldKey, isEmpty ? 'required' : 'invalid_coordinates');
}

export function createLocationReader(fields: LocationFields, context: ReaderContext): Reader {
  const { projection, questions } = resolveProjection(fields, context);
  return {
    questions,
    readValues: row => {
      try {
        return { ...readCoordinates(fields, row, projection) };
      } catch (error) {
        // The cause is reported on the column that the point came from.
        throw hasValue(fields.point, row) ? new CellError('point', toCellError(error).code) : error;
      }
    },
  };
}
