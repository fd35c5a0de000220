import { saveOwnFood, type OwnFood } from '../../api/generated';
import { replaceRow, type LogKind } from './logKind';

export const ownFoodKind: LogKind<OwnFood> = {
  getRowKey: ({ id }) => id,
  describe: ({ name, isDeleted }) =>
    isDeleted ? `Removed ${name} from your foods` : `Saved ${name} to your foods`,
  send: async ({ id, ...body }, memberId) =>
    (await saveOwnFood({ path: { memberId, ownFoodId: id }, body })).data,
  apply: {
    listOwnFoods: (foods, food) =>
      replaceRow(foods, ({ id }) => id === food.id, food.isDeleted ? null : food),
  },
};
