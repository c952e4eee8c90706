import appConfig from '../app.config.js';

export default (context) => {
  const { name, slug, version, platforms, userInterfaceStyle, experiments } = appConfig(context);
  return {
    name,
    slug,
    version,
    platforms,
    userInterfaceStyle,
    experiments,
    web: { favicon: '../assets/favicon.png' },
  };
};
