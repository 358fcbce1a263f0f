import { serveBuiltApp } from '../../dev/screens/serveBuiltApp';

/** Builds the app for the browser once, and serves it to every journey. */
export default async function setup(project) {
  const { stop, url } = await serveBuiltApp();
  project.provide('appUrl', url);
  return stop;
}
