import Icon from './Icon';

const Chevron = () => (
  <Icon name="chevron-forward" size={20} color="textSecondary" />
);

export default Chevron;
