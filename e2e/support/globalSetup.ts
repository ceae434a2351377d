import {startTestPreview} from '../../scripts/support/startTestPreview';

/** Starts a preview and a seeded server, unless PREVIEW_URL names a running preview. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const preview = await startTestPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
