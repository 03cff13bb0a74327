import {useListGmailLabelsQuery} from 'src/apis/rulesApi';
import QueryFallback from 'src/components/ui/QueryFallback';

import SheetOptionList from './SheetOptionList';

type LabelOptionsProps = {
  selectedValue: string;
  onChange: (labelId: string) => void;
};

const LabelOptions = (props: LabelOptionsProps) => {
  const query = useListGmailLabelsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  if (!query.data)
    return <QueryFallback errorTitle="Your labels didn’t load" query={query} />;

  return (
    <SheetOptionList
      {...props}
      options={query.data.items.map(({id, name}) => ({
        value: id,
        title: name,
        icon: 'pricetag',
      }))}
    />
  );
};

export default LabelOptions;
