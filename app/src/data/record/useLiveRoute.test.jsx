import { renderHook, waitFor } from '@testing-library/react-native';
import { DependenciesContext } from '../dependencies.js';
import { useLiveRoute } from './useLiveRoute.js';

it('logs a failed read, and loads its points with the next one', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('getRoutePoints failed');
  const getRoutePoints = jest.fn().mockRejectedValueOnce(error).mockResolvedValue([{}, {}]);
  const dependencies = { services: { recorder: { getRoutePoints } } };
  const { result, rerender } = renderHook(pointCount => useLiveRoute(pointCount, () => 0), {
    initialProps: 1,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  await waitFor(() => expect(consoleSpy).toHaveBeenCalledWith(error));
  consoleSpy.mockRestore();

  rerender(2);
  await waitFor(() => expect(result.current.livePointCount).toBe(2));
  expect(getRoutePoints).toHaveBeenLastCalledWith(0);
});
