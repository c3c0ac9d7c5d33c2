import { buildStage } from './stage';

export default async function globalSetup() {
  process.env.PREVIEW_SITE = await buildStage();
}
