import {screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import RouteGuard from '../../../src/components/RouteGuard';

const isHidden = ({props}) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

// Testing Library's queries also visit every covered screen, which is too slow for each step.
const collectVisibleElements = (element, elements = []) => {
  if (typeof element !== 'string' && !isHidden(element)) {
    elements.push(element);
    element.children.forEach(child => collectVisibleElements(child, elements));
  }
  return elements;
};

const isEnabledControl = ({type, props}) =>
  type === 'View' && props.onClick && !props.accessibilityState?.disabled;

export const listAncestors = element => {
  const ancestors = [];
  for (let {parent} = element; parent; parent = parent.parent) {
    ancestors.push(parent);
  }
  return ancestors;
};

export const findProps = (elements, componentType) =>
  elements.find(({type}) => type === componentType)?.props;

export const getLabel = ({props}) =>
  props.accessibilityLabel ?? props['aria-label'];

/**
 * Returns the top screen's `route` and `elements`, the open `sheet`, and the
 * `controls` and `textInput` that no sheet covers.
 */
export const readView = () => {
  const elements = collectVisibleElements(screen.UNSAFE_root);
  const sheet = elements.findLast(({type}) => type === Modal);
  const topElements = sheet ? collectVisibleElements(sheet) : elements;
  return {
    elements,
    sheet,
    route: findProps(elements, RouteGuard)?.route,
    controls: topElements.filter(isEnabledControl),
    textInput: topElements.find(({type}) => type === 'TextInput'),
  };
};
