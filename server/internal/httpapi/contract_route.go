package httpapi

import (
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v4"
	"github.com/samber/lo"
)

var echoPathReplacer = strings.NewReplacer("{", ":", "}", "")

// contractRoutes holds the contract's paths by their Echo pattern, such as /sos/:id.
type contractRoutes map[string]routers.Route

func newContractRoutes(contract *openapi3.T) contractRoutes {
	return lo.MapEntries(contract.Paths.Map(), func(path string, item *openapi3.PathItem) (string, routers.Route) {
		return echoPathReplacer.Replace(path), routers.Route{Spec: contract, Path: path, PathItem: item}
	})
}

// matchedRouter gives the validator the route that Echo has matched. The validator's own router
// would match the request again, with one regular expression per path.
type matchedRouter struct {
	routes  contractRoutes
	context echo.Context
}

func (r matchedRouter) FindRoute(request *http.Request) (*routers.Route, map[string]string, error) {
	route, isFound := r.routes[r.context.Path()]
	if !isFound {
		return nil, nil, routers.ErrPathNotFound
	}
	route.Method, route.Operation = request.Method, route.PathItem.GetOperation(request.Method)
	if route.Operation == nil {
		return nil, nil, routers.ErrMethodNotAllowed
	}
	parameters := lo.SliceToMap(r.context.ParamNames(), func(name string) (string, string) { return name, r.context.Param(name) })
	return &route, parameters, nil
}
