// The names through which a browser test, or the browser's console, drives the stand-ins.

/** A `CustomEvent` on `window` whose `detail` is the scanned code. */
export const SCAN_EVENT_TYPE = 'preview:scan';

/** An `Event` on `window` that makes the camera report that it did not start. */
export const CAMERA_ERROR_EVENT_TYPE = 'preview:cameraError';

/** An `Event` on `window` that makes the PDF viewer report an unreadable file. */
export const PDF_ERROR_EVENT_TYPE = 'preview:pdfError';

/** A `localStorage` key whose value is a `CameraPermission`. The default is `granted`. */
export const CAMERA_PERMISSION_KEY = 'preview:cameraPermission';

export const CAMERA_TEST_ID = 'preview-camera';

export const PRINT_FRAME_ID = 'preview-print-frame';
