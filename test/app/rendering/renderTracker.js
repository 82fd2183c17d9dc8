import {screen} from '@testing-library/react-native';
import ItemRow from '../../../src/components/ItemRow';

/** The test renderer exposes the component inside `memo`, not the wrapper. */
export const ROW_TYPE = ItemRow.type;

const listElements = () => screen.UNSAFE_root.findAll(() => true);

/**
 * Runs `action`, and returns the elements of the whole app that it mounted or
 * re-created. A component that renders gives each element it returns new props.
 */
export const findUpdatedElements = async action => {
  const previousProps = new Map(
    listElements().map(element => [element, element.props]),
  );
  await action();
  return listElements().filter(
    element => element.props !== previousProps.get(element),
  );
};

const findClosest = (element, type) =>
  element === null || element.type === type
    ? element
    : findClosest(element.parent, type);

/** Counts the components of `type` that are, or contain, one of `elements`. */
export const countContainers = (elements, type) =>
  new Set(elements.map(element => findClosest(element, type)).filter(Boolean))
    .size;

export const countElementsOutside = (elements, type) =>
  elements.filter(element => findClosest(element, type) === null).length;
