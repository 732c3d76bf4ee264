package demo

import (
	"maps"
	"net/http"
	"time"

	"github.com/goccy/go-yaml"

	"passfold/server/api"
)

// definition is one YAML file under data/. Its objects are request bodies of the staff API.
type definition struct {
	Settings  object
	Waiver    object
	Products  []object
	Vouchers  []object
	Timetable []timetableRow
}

// demoBusiness is a created business, with a client that holds its staff key.
type demoBusiness struct {
	StaffLogin
	staff          client
	definition     definition
	location       *time.Location
	waiver         api.Waiver
	productsByName map[string]api.Product
	sessions       []api.Session
}

// createBusiness publishes data/<baseName>.yaml with the logo data/<baseName>.png.
func (s *seeder) createBusiness(baseName string) *demoBusiness {
	b := &demoBusiness{productsByName: map[string]api.Product{}}
	s.recordError(yaml.Unmarshal(s.readDataFile(baseName+".yaml"), &b.definition))

	b.StaffLogin = post[StaffLogin](client{seeder: s}, "/dev/businesses", b.definition.Settings)
	b.staff = client{seeder: s, bearerToken: b.StaffAPIKey}
	b.staff.sendRequest(http.MethodPut, "/staff/business/logo", "image/png", s.readDataFile(baseName+".png"))
	settings := sendJSON[api.Business](b.staff, http.MethodPatch, "/staff/business", object{})
	location, err := time.LoadLocation(settings.Timezone)
	s.recordError(err)
	b.Name, b.location = settings.Name, location

	b.waiver = post[api.Waiver](b.staff, "/staff/waivers", b.definition.Waiver)
	for _, body := range b.definition.Products {
		product := post[api.Product](b.staff, "/staff/products", body)
		b.productsByName[product.Name] = product
	}
	for _, body := range b.definition.Vouchers {
		post[api.Entitlement](b.staff, "/staff/entitlements", body)
	}
	b.publishTimetable()
	return b
}

// reviseWaiver publishes the next version of the business's waiver, with one more paragraph.
func (b *demoBusiness) reviseWaiver(paragraph string) {
	body := mergeObjects(b.definition.Waiver, object{"body": b.waiver.Body + "\n\n" + paragraph})
	b.waiver = sendJSON[api.Waiver](b.staff, http.MethodPut, "/staff/waivers/"+b.waiver.ID.String(), body)
}

func mergeObjects(base, overrides object) object {
	merged := object{}
	maps.Copy(merged, base)
	maps.Copy(merged, overrides)
	return merged
}
