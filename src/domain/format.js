import dayjs from 'dayjs';

export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatMegabytes = bytes => (bytes / 1e6).toFixed(1);

export const formatFileSize = bytes =>
  bytes < 1e6
    ? `${Math.ceil(bytes / 1000)} KB`
    : `${formatMegabytes(bytes)} MB`;

export const formatDate = date => dayjs(date).format('D MMMM YYYY');
