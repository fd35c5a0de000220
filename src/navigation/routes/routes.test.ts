import { SIGNED_IN_AUDIENCES } from '../audiences';
import { getAudienceRoutes } from '.';

describe.each(['signedOut', ...SIGNED_IN_AUDIENCES])('the %s audience', (audience) => {
  const { tabs, screens, initialRouteName } = getAudienceRoutes(audience);

  test('has an initial screen', () => {
    expect(initialRouteName !== 'Tabs' || tabs.length > 0).toBe(true);
  });

  test('has no two routes with the same deep link', () => {
    const paths = [...tabs, ...screens].flatMap(({ path }) => path ?? []);

    expect(paths).toEqual([...new Set(paths)]);
  });
});
