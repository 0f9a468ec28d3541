import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';
import { ZoomView } from '../../../src/components/media/ZoomView';
import type { PdfViewProps } from '../../../src/platform/media';

/** Within the canvas limits of mobile browsers. */
const CANVAS_MAX_SIDE = 4000;
/** A pinch redraws the page at each step rather than at each pixel. */
const CANVAS_WIDTH_STEP = 400;
const PAGES_STYLE: CSSProperties = { display: 'grid', gap: 12, paddingInline: 12 };

/** Mobile browsers have no embedded PDF viewer, so PDF.js draws the pages. */
async function openDocument(url: string): Promise<PDFDocumentLoadingTask> {
  const [pdfjs, worker] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.min.mjs?url'),
  ]);
  pdfjs.GlobalWorkerOptions.workerSrc = worker.default;
  return pdfjs.getDocument({ url, isEvalSupported: false, useWasm: false });
}

async function loadPages(task: PDFDocumentLoadingTask): Promise<PDFPageProxy[]> {
  const pdf = await task.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Draws the page only while it is in view, so that a long document uses little memory. */
function PdfPage({ page, onError }: { page: PDFPageProxy; onError(): void }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [pixelWidth, setPixelWidth] = useState(CANVAS_WIDTH_STEP);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(pixelWidth / width, CANVAS_MAX_SIDE / Math.max(width, height));

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      const displayedWidth = (entry?.contentRect.width || 1) * window.devicePixelRatio;
      setPixelWidth(Math.ceil(displayedWidth / CANVAS_WIDTH_STEP) * CANVAS_WIDTH_STEP);
    });
    if (canvasRef.current) observer.observe(canvasRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const observer = new IntersectionObserver(entries =>
      setIsVisible(entries.at(-1)?.isIntersecting ?? false),
    );
    if (canvasRef.current) observer.observe(canvasRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!isVisible) return undefined;
    const task = page.render({ canvas: canvasRef.current, viewport: page.getViewport({ scale }) });
    task.promise.catch((error: Error) => {
      if (error.name !== 'RenderingCancelledException') onError();
    });
    return () => task.cancel();
  }, [page, scale, isVisible, onError]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${page.pageNumber}`}
      width={isVisible ? Math.floor(width * scale) : 1}
      height={isVisible ? Math.floor(height * scale) : 1}
      style={{ width: '100%', aspectRatio: width / height }}
    />
  );
}

export default function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);

  useEffect(() => {
    let isCurrent = true;
    const opening = openDocument(uri);
    opening.then(loadPages).then(
      loadedPages => isCurrent && setPages(loadedPages),
      () => isCurrent && onError(),
    );
    return () => {
      isCurrent = false;
      setPages([]);
      opening.then(task => task.destroy(), onError);
    };
  }, [uri, onError]);

  return (
    <ZoomView maxContentWidth={900}>
      <div style={PAGES_STYLE}>
        {pages.map(page => (
          <PdfPage key={page.pageNumber} page={page} onError={onError} />
        ))}
      </div>
    </ZoomView>
  );
}
