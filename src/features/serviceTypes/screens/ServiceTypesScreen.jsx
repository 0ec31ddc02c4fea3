import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { useListServiceTypesQuery } from '../api/serviceTypesApi';
import { ServiceTypeRow } from '../components/ServiceTypeRow';

function ServiceTypeGroup({ serviceTypes }) {
  return (
    <RowGroup>
      {serviceTypes.map(serviceType => (
        <ServiceTypeRow key={serviceType.id} serviceType={serviceType} />
      ))}
    </RowGroup>
  );
}

export function ServiceTypesScreen({ navigation }) {
  const serviceTypesQuery = useListServiceTypesQuery();
  const serviceTypes = serviceTypesQuery.data;
  const header = <ScreenHeader title="Service types" />;

  if (!serviceTypes) {
    return (
      <Screen header={header}>
        <QueryFallback query={serviceTypesQuery} />
      </Screen>
    );
  }

  const activeTypes = serviceTypes.filter(serviceType => !serviceType.archived);
  const archivedTypes = serviceTypes.filter(serviceType => serviceType.archived);
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={Plus}
          label="New service type"
          onPress={() => navigation.navigate('ServiceTypeForm')}
        />
      }
    >
      {activeTypes.length > 0 ? (
        <ServiceTypeGroup serviceTypes={activeTypes} />
      ) : (
        <EmptyState
          icon={ListChecks}
          title="No service types"
          message="Add the jobs you do often, each with its own checklist."
        />
      )}
      {archivedTypes.length > 0 && (
        <>
          <SectionHeader title="Archived" detail="Still shown on old notes" />
          <ServiceTypeGroup serviceTypes={archivedTypes} />
        </>
      )}
    </Screen>
  );
}
