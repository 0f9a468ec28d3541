import { PDFDocument } from '@napi-rs/canvas';
import { PDF_COLORS } from '../../src/pdf/document.ts';

const ROOMS = [
  { label: 'Salle mécanique', x: 60, y: 130, width: 190, height: 160, note: 'Gaz et électricité' },
  { label: 'Aile nord', x: 250, y: 130, width: 340, height: 160 },
  { label: 'Escalier B', x: 590, y: 130, width: 142, height: 160, note: 'Issue' },
  { label: 'Corridor', x: 60, y: 290, width: 672, height: 70 },
  { label: 'Escalier A', x: 60, y: 360, width: 130, height: 170, note: 'Issue' },
  { label: 'Entrée principale', x: 190, y: 360, width: 220, height: 170, note: 'Panneau d’alarme' },
  { label: 'Aile sud', x: 410, y: 360, width: 322, height: 170 },
];

export function drawFloorPlanPdf(title: string): Buffer {
  const document = new PDFDocument({ title });
  const page = document.beginPage(792, 612);
  page.font = '24px Inter';
  page.fillText(`${title} · Rez-de-chaussée`, 60, 90);
  page.font = '15px Inter';
  page.textAlign = 'center';
  page.lineWidth = 3;
  for (const { label, x, y, width, height, note } of ROOMS) {
    page.strokeRect(x, y, width, height);
    page.fillStyle = PDF_COLORS.text;
    page.fillText(label, x + width / 2, y + height / 2);
    page.fillStyle = PDF_COLORS.primary;
    if (note) page.fillText(note, x + width / 2, y + height / 2 + 24);
  }
  document.endPage();
  return document.close();
}
