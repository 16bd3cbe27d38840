import { useTranslation } from 'react-i18next';

/** A Map from the id of each of `sources` to its `{name, shortName}`. Equal names get numbers. */
export function useSourceNames(sources) {
  const { t, i18n } = useTranslation('sources');
  const baseNames = sources.map(({ source, originNames }) => {
    const serviceKey = originNames
      .map(originName => `connections:services.${originName.split(':').at(-1)}.name`)
      .find(key => i18n.exists(key));
    return {
      name: t(serviceKey ?? `names.${source}`),
      shortName: t(serviceKey ?? `shortNames.${source}`),
    };
  });
  return new Map(
    baseNames.map((names, index) => {
      const duplicates = baseNames.filter(({ name }) => name === names.name);
      const addNumber = name =>
        duplicates.length > 1
          ? t('numbered', { name, number: duplicates.indexOf(names) + 1 })
          : name;
      return [
        sources[index].id,
        { name: addNumber(names.name), shortName: addNumber(names.shortName) },
      ];
    }),
  );
}
